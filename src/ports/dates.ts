import type {ComponentType} from 'react';
import type {Language} from '../../models/regions/regions';
import type {Day} from '../../models/time';

export interface DayPickerProps {
  label: string;
  value: Day;
  earliest: Day;
  language: Language;
  dark: boolean;
  onPick(day: Day): void;
  onDismiss(): void;
}

/** Mounted under its field while it is open: inline on iOS, a dialog on Android. */
export type DayPicker = ComponentType<DayPickerProps>;
