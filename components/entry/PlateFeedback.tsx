import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { AppIcon } from '@/components/icons/AppIcon';
import { PillRow } from '@/components/layout/PillRow';
import { AppText } from '@/components/text/AppText';
import { PlateText } from '@/components/text/PlateText';
import { VEHICLE_ICONS } from '@/constants/icons';
import { RADIUS, SIZES } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { formatShortDateTime } from '@/domain/format';
import { useColors } from '@/hooks/useColors';
import type { EntryForm } from '@/hooks/useEntryForm';

const SLOT_HEIGHT = 60;

interface PlateFeedbackProps {
  form: EntryForm;
  now: Date;
}

function SlotContent({ form, now }: PlateFeedbackProps): ReactElement {
  const router = useRouter();
  const colors = useColors();
  const { plateError, duplicate, suggestions } = form;

  if (plateError) return <Notice tone="error" title={plateError} />;
  if (duplicate) {
    return (
      <Notice
        tone="warning"
        title="Already parked"
        message={`Since ${formatShortDateTime(duplicate.entryAt, now)}`}
        action={{ label: 'View', onPress: () => router.navigate(`/checkout/${duplicate.id}`) }}
      />
    );
  }
  if (suggestions.length === 0) {
    return (
      <AppText size="label" color="textMuted" align="center">
        {form.plateText === '' ? 'For a returning vehicle,\ntype its digits and tap its plate.' : ''}
      </AppText>
    );
  }
  return (
    <PillRow>
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion.plate}
          aria-label={suggestion.status === 'active' ? `${suggestion.plate}, parked` : suggestion.plate}
          onPress={() => form.applySuggestion(suggestion)}
          style={[styles.suggestion, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          <AppIcon name={VEHICLE_ICONS[suggestion.vehicleType]} size={20} />
          <PlateText plate={suggestion.plate} searchText={form.plateText} />
          {suggestion.status === 'active' && <Badge tone="warning" label="Parked" />}
        </Touchable>
      ))}
    </PillRow>
  );
}

/** Suggestions, the plate's error and the duplicate notice share one fixed height, so nothing below them moves. */
export function PlateFeedback(props: PlateFeedbackProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.slot, { minHeight: SLOT_HEIGHT * Math.max(1, fontScale) }]}>
      <SlotContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
