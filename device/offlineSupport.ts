export type UpdateListener = (applyUpdate: () => void) => void;

/** An installed app already has its code and storage on the device, and updates through its store. */
export async function enableOfflineSupport(_onUpdateReady: UpdateListener): Promise<void> {}
