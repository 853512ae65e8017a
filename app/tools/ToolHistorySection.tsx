import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { createStylesHook, usePalette } from '@/context/theme';
import { getDeviceLocale } from '@/device/locale';
import { useToolEvents } from '@/hooks/tools/useToolDetail';
import type { ToolEvent } from '@/models/toolEvent';
import { describeToolEvent } from '@/rules/toolStatus';
import { radius, space } from '@/styles/tokens';

import { PagedList } from './PagedList';
import { STATUS_APPEARANCE } from './statusAppearance';

function TimelineEntry({ event, isOldest }: { event: ToolEvent; isOldest: boolean }): ReactElement {
  const styles = useStyles();
  const { color, icon } = STATUS_APPEARANCE[event.toStatus];
  const backgroundColor = usePalette().pills[color].fill;
  return (
    <View style={styles.entry}>
      <View style={styles.markerColumn}>
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon name={icon} size={16} tone="text" />
        </View>
        {!isOldest && <View style={styles.connector} />}
      </View>
      <View accessible style={[styles.text, !isOldest && styles.spacedText]}>
        <AppText testID="tool-event">{describeToolEvent(event)}</AppText>
        <AppText variant="detail" tone="muted">
          {[getDeviceLocale().formatDateTime(event.at), event.note].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

export function ToolHistorySection({ toolId }: { toolId: string }): ReactElement {
  const events = useToolEvents(toolId);
  return (
    <Section title="History">
      {!events && <LoadingState />}
      {events?.length === 0 && <AppText tone="muted">No status changes yet.</AppText>}
      {events && events.length > 0 && (
        <Card>
          <Column>
            <PagedList
              items={events}
              moreLabel="Show earlier history"
              renderItem={(event) => (
                <TimelineEntry event={event} isOldest={event === events.at(-1)} />
              )}
            />
          </Column>
        </Card>
      )}
    </Section>
  );
}

const useStyles = createStylesHook((palette) => ({
  entry: { flexDirection: 'row', gap: space.md },
  markerColumn: { alignItems: 'center' },
  marker: { padding: space.sm, borderRadius: radius.pill },
  connector: { flex: 1, width: 2, backgroundColor: palette.divider },
  text: { flex: 1, paddingTop: space.xs },
  spacedText: { paddingBottom: space.md },
}));
