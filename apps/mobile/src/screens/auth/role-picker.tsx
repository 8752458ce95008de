import type { Role } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../../components';
import { createThemedStyles, radii } from '../../theme';

export const ROLES: { role: Role; icon: IconName }[] = [
  { role: 'passenger', icon: 'person-outline' },
  { role: 'driver', icon: 'car-outline' },
];

export function RolePicker({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('auth.signUp.role')} style={styles.row}>
      {ROLES.map(({ role, icon }) => {
        const isSelected = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`auth.roles.${role}`)}
            onPress={() => onChange(role)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <View style={styles.icons}>
              <Icon name={icon} size={26} color={isSelected ? 'accent' : 'textSecondary'} />
              {isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
            </View>
            <Text variant="bodyStrong">{t(`auth.roles.${role}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`auth.roles.${role}Hint`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  card: {
    flex: 1,
    padding: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 8 },
}));
