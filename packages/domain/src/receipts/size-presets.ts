import type { Dimensions } from './pricing';

export const SIZE_PRESET_NAMES = ['envelope', 'small', 'medium', 'large'] as const;
export type SizePresetName = (typeof SIZE_PRESET_NAMES)[number];

type TypedDimensions = Record<keyof Dimensions, string>;

/** Form values. Their volumetric weights are about 0.15, 0.5, 1.5 and 6 kg. */
export const SIZE_PRESETS: Record<SizePresetName, TypedDimensions> = {
  envelope: { lengthCm: '35', widthCm: '25', heightCm: '1' },
  small: { lengthCm: '20', widthCm: '15', heightCm: '10' },
  medium: { lengthCm: '30', widthCm: '20', heightCm: '15' },
  large: { lengthCm: '40', widthCm: '30', heightCm: '30' },
};

export function findSizePreset({
  lengthCm,
  widthCm,
  heightCm,
}: TypedDimensions): SizePresetName | undefined {
  return SIZE_PRESET_NAMES.find((name) => {
    const preset = SIZE_PRESETS[name];
    return (
      preset.lengthCm === lengthCm && preset.widthCm === widthCm && preset.heightCm === heightCm
    );
  });
}
