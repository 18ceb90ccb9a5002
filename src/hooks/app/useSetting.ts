import { type Settings, updateSettings } from "@/store/slices/settingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [value: Settings[Key], setValue: (value: Settings[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[key]);
  return [value, (nextValue) => dispatch(updateSettings({ [key]: nextValue }))];
}
