import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { LineSheet } from '@/app/estimates/line/LineSheet';
import { PricePickerSheet } from '@/app/prices/PricePickerSheet';
import { AddTile } from '@/components/buttons/AddTile';
import { TextButton } from '@/components/buttons/TextButton';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useMenu } from '@/hooks/core/useMenu';
import { useScrollToFocusedInput } from '@/hooks/core/useScrollToFocusedInput';
import { useEstimateField, type Editor } from '@/hooks/estimates/useEditor';
import { useLineActions } from '@/hooks/estimates/useLineActions';
import { createNewLineTarget, type LineSheetControls } from '@/hooks/estimates/useLineSheet';
import type { EditorScroll } from '@/hooks/estimates/useEditorScroll';
import { useSectionMenu } from '@/hooks/estimates/useSectionMenu';
import type { EstimateLine } from '@/models/estimateLine';
import type { EstimateSection } from '@/models/estimateSection';
import { listSections, type LineGroup } from '@/rules/lineGroups';
import type { OutlineItem } from '@/rules/outline';
import { contentColumn, space } from '@/styles/tokens';

import { UnfinishedLineNotice } from './EditorNotices';
import { LineRow } from './LineRow';
import { SectionRow } from './SectionRow';
import { SectionSheet } from './SectionSheet';

interface LineListProps extends Omit<EditorScroll, 'scrollToTotals'> {
  editor: Editor;
  groups: LineGroup[];
  outline: OutlineItem[];
  lineSheet: LineSheetControls;
  header: ReactElement;
  /** Shown under the add buttons. */
  children: ReactNode;
  /** Must keep its identity between renders. */
  onReorder: (itemId: string) => void;
  onOpenPriceList: () => void;
}

/** The sections and lines, with the buttons and sheets that add and edit them. */
export function LineList({
  editor,
  groups,
  outline,
  lineSheet,
  header,
  children,
  listRef,
  reportHeight,
  scrollToEstimatedIndex,
  onReorder,
  onOpenPriceList,
}: LineListProps): ReactElement {
  const { formTarget, setFormTarget, openLine } = lineSheet;
  const currency = useEstimateField(editor.estimateId, 'currency');
  const sections = listSections(groups);
  const lastSectionId = sections.at(-1)?.id ?? null;
  const [picker, setPicker] = useState<{ sectionId: string | null } | null>(null);
  const [editedSection, setEditedSection] = useState<EstimateSection | 'new' | null>(null);

  const focusScrollProps = useScrollToFocusedInput((offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );
  const showMenu = useMenu();
  const lineActions = useLineActions(editor, onReorder);
  const showSectionMenu = useSectionMenu(editor, setEditedSection, onReorder);
  const editLine = useCallback(
    ({ id, sectionId, type }: EstimateLine) => openLine({ lineId: id, sectionId, type }),
    [openLine],
  );
  const showAddMenu = useCallback(
    ({ id, title }: EstimateSection) =>
      showMenu(`Add to ${title}`, [
        { label: 'From price list', onPress: () => setPicker({ sectionId: id }) },
        { label: 'Custom', onPress: () => openLine(createNewLineTarget(id, 'labor')) },
      ]),
    [openLine, showMenu],
  );

  const renderItem = useCallback(
    ({ item }: { item: OutlineItem }) =>
      item.kind === 'line' ? (
        <LineRow line={item.line} currency={currency} actions={lineActions} onEdit={editLine} />
      ) : (
        <SectionRow
          section={item.section}
          subtotalText={getDeviceLocale().formatMoney(item.subtotal, currency)}
          onAddLine={showAddMenu}
          onShowMenu={showSectionMenu}
        />
      ),
    [currency, editLine, lineActions, showAddMenu, showSectionMenu],
  );

  const footer = (
    <Column gap="md">
      <Column>
        <Inline wrap>
          <AddTile
            label="From price list"
            onPress={() => setPicker({ sectionId: lastSectionId })}
            style={styles.addTile}
          />
          <AddTile
            label="Custom"
            onPress={() => openLine(createNewLineTarget(lastSectionId, 'labor'))}
            style={styles.addTile}
          />
        </Inline>
        <Inline>
          <TextButton icon="segment" label="Add section" onPress={() => setEditedSection('new')} />
        </Inline>
        {children}
      </Column>
    </Column>
  );

  return (
    <>
      {!formTarget && <UnfinishedLineNotice editor={editor} onFinish={setFormTarget} />}
      <FlatList
        ref={listRef}
        data={outline}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.spaced}
        ListEmptyComponent={
          <AppText tone="muted" style={styles.spaced}>
            No lines yet. Add the labor and materials for this job.
          </AppText>
        }
        ListFooterComponent={
          <View onLayout={(event) => reportHeight('footer', event.nativeEvent.layout.height)}>
            {footer}
          </View>
        }
        initialNumToRender={12}
        maxToRenderPerBatch={20}
        windowSize={5}
        // Clipping detaches off-screen views on Android, which blurs the inputs in the footer.
        removeClippedSubviews={false}
        onScrollToIndexFailed={scrollToEstimatedIndex}
        keyboardShouldPersistTaps="handled"
        {...focusScrollProps}
        onLayout={(event) => {
          focusScrollProps.onLayout?.(event);
          reportHeight('viewport', event.nativeEvent.layout.height);
        }}
        onContentSizeChange={(_width, height) => reportHeight('content', height)}
        contentContainerStyle={styles.content}
      />
      {formTarget && (
        <LineSheet
          editor={editor}
          formTarget={formTarget}
          setFormTarget={setFormTarget}
          storedLine={groups
            .flatMap((group) => group.lines)
            .find((line) => line.id === formTarget.lineId)}
          sections={sections}
        />
      )}
      {picker && (
        <PricePickerSheet
          editor={editor}
          sectionId={picker.sectionId}
          onOpenPriceList={onOpenPriceList}
          onClose={() => setPicker(null)}
        />
      )}
      {editedSection && (
        <SectionSheet
          editor={editor}
          section={editedSection === 'new' ? null : editedSection}
          hasUnsectionedLines={sections.length === 0 && outline.length > 0}
          onClose={() => setEditedSection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    padding: space.lg,
    // A CSS flex container measures every row again whenever the totals under them change.
    ...Platform.select<object>({ web: { display: 'block' } }),
  },
  spaced: { marginBottom: space.md },
  addTile: { flexGrow: 1 },
});
