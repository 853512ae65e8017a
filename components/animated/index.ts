// The only entry to reanimated and gesture-handler, reached through `createLazyAnimated`.
// Metro puts a library that two import() targets share into a script that loads at start-up.
export { AnimatedBar } from './AnimatedBar';
export { DraggableList } from './DraggableList';
