import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createThumbnailPath } from '../../render/thumbnailPath';
import { getMeasurementGrid, type Reference } from '../../storage/referenceFormat';
import { getTraceColor, RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useTheme } from '../../ui/appContext';
import { Text } from '../../ui/Text';
import { describeReference } from './describeReference';

const THUMBNAIL_SIZE = { width: 56, height: 36 };
/** Leaves room for the stroke inside THUMBNAIL_SIZE. */
const THUMBNAIL_AREA = { x: 2, y: 2, width: 52, height: 32 };

const Thumbnail = memo(function Thumbnail({ reference }: { reference: Reference }) {
  const theme = useTheme();
  return (
    <Svg {...THUMBNAIL_SIZE}>
      <Path
        d={createThumbnailPath(getMeasurementGrid(reference), reference.levelsDb, THUMBNAIL_AREA)}
        fill="none"
        stroke={getTraceColor(theme, reference.color)}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

interface ReferenceRowProps {
  reference: Reference;
  /** Greys the row out, because the Analyzer cannot draw it in its present mode. */
  isDifferentMode?: boolean;
  /** The row's buttons. */
  children: ReactNode;
}

export function ReferenceRow({
  reference,
  isDifferentMode = false,
  children,
}: ReferenceRowProps): ReactNode {
  const theme = useTheme();
  const locale = useLocale();
  return (
    <View testID="reference-row" style={[styles.row, { backgroundColor: theme.surface }]}>
      <View aria-hidden style={isDifferentMode && styles.faded}>
        <Thumbnail reference={reference} />
      </View>
      <View accessible style={styles.texts}>
        <Text isBold color={isDifferentMode ? 'muted' : 'text'}>
          {reference.name}
        </Text>
        <Text variant="caption" color="muted">
          {describeReference(reference, locale)}
        </Text>
        {isDifferentMode && (
          <Text variant="caption" color="muted">
            {locale.t('references.differentMode')}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
  faded: { opacity: 0.35 },
  texts: { flex: 1, marginLeft: SPACING.sm },
});
