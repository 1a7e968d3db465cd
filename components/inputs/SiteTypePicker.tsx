import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import { Row } from '@/components/layout/Row';
import { FittedText } from '@/components/text/FittedText';
import { SITE_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { SITE_TYPE_LABELS, SITE_TYPES, type SiteType } from '@/domain/site';
import { OptionTile } from './OptionTile';

export function SiteTypePicker({
  value,
  onChange,
}: {
  value: SiteType;
  onChange(siteType: SiteType): void;
}): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Site type" gap={SPACING.small}>
      {SITE_TYPES.map((siteType) => {
        const isSelected = siteType === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <OptionTile
            key={siteType}
            label={SITE_TYPE_LABELS[siteType]}
            isSelected={isSelected}
            onPress={() => onChange(siteType)}
            style={styles.tile}
          >
            <AppIcon name={SITE_ICONS[siteType]} color={color} />
            <FittedText size="label" font="medium" color={color} align="center">
              {SITE_TYPE_LABELS[siteType]}
            </FittedText>
          </OptionTile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 4, paddingVertical: SPACING.gap },
});
