import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { OptionMenu } from '@/components/common/OptionMenu';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { LENGTH_UNITS, type LengthUnit } from '@/domain/length';
import { updateSettings, useSettingsStore } from '@/storage/settingsStore';
import type { ColorMode } from '@/styles/themeColors';

import { ThemeSwatches } from './ThemeSwatches';

const COLOR_MODE_OPTIONS: { value: ColorMode; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const UNIT_LABELS: Record<LengthUnit, string> = { yards: 'Yards', meters: 'Meters' };
const UNIT_OPTIONS = LENGTH_UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }));

export function AppearanceSection(): ReactElement {
  const settings = useSettingsStore();
  const [isUnitMenuVisible, setIsUnitMenuVisible] = useState(false);
  return (
    <>
      <SectionTitle title="Appearance" />
      <Card className="pb-1">
        <ThemeSwatches
          value={settings.themeName}
          onChange={(themeName) => updateSettings({ themeName })}
        />
        <SegmentedControl
          label="Light or dark"
          options={COLOR_MODE_OPTIONS}
          value={settings.colorMode}
          onChange={(colorMode) => updateSettings({ colorMode })}
          className="mb-1 mt-3"
        />
        <SwitchRow
          title="Higher contrast"
          value={settings.hasHigherContrast}
          onValueChange={(hasHigherContrast) => updateSettings({ hasHigherContrast })}
        />
        <ListRow
          title="Units"
          value={UNIT_LABELS[settings.lengthUnit]}
          onPress={() => setIsUnitMenuVisible(true)}
        />
      </Card>
      <OptionMenu
        isVisible={isUnitMenuVisible}
        title="Units"
        options={UNIT_OPTIONS}
        selectedValue={settings.lengthUnit}
        onSelect={(lengthUnit) => updateSettings({ lengthUnit })}
        onClose={() => setIsUnitMenuVisible(false)}
      />
    </>
  );
}
