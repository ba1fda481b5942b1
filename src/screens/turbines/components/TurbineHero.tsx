import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Turbine } from '../../../api/generated';
import { TurbineStatusSheet } from '../../../components/TurbineStatusSheet';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { formatModelAndSerial } from '../../../domain/turbines';
import { turbineStatusAppearances } from '../../../theme/appearances';
import { sizes, spacing } from '../../../theme/metrics';

const MAX_DISPLAY_TAG_LENGTH = 8;

interface Props {
  turbine: Turbine;
}

export function TurbineHero({ turbine }: Props) {
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const status = turbineStatusAppearances[turbine.status];

  return (
    <HeroCard illustration="solid">
      <View>
        <AppText
          role="heading"
          variant={turbine.tag.length > MAX_DISPLAY_TAG_LENGTH ? 'heading' : 'display'}
          color="onHero"
        >
          {turbine.tag}
        </AppText>
        <AppText selectable variant="bodyStrong" color="onHero">
          {formatModelAndSerial(turbine) || 'Model and serial not recorded'}
        </AppText>
      </View>
      <Touchable
        aria-label={`Status: ${status.label}`}
        onPress={() => setIsChoosingStatus(true)}
        style={styles.status}
      >
        <Badge {...status} />
        <Icon icon={ChevronDown} color="onHero" />
      </Touchable>
      <TurbineStatusSheet
        turbine={turbine}
        visible={isChoosingStatus}
        onClose={() => setIsChoosingStatus(false)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
});
