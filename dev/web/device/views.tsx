import type { ComponentProps } from 'react';
import type { Media } from '../../../app/src/device/media';
import type { DatePickerProps } from '../../../app/src/device/system';

export const fillParent = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
} as const;

export function WebView({ url }: { url: string }) {
  return <iframe title={url} src={url} sandbox="allow-scripts" style={fillParent} />;
}

export function VideoView({ uri, onError }: ComponentProps<Media['VideoView']>) {
  // biome-ignore lint/a11y/useMediaCaption: a clip sent in chat has no captions
  return <video src={uri} controls autoPlay onError={() => onError?.()} style={fillParent} />;
}

const control = { minHeight: 44, padding: '0 12px', border: '1px solid GrayText', borderRadius: 8 };

export function DatePicker({
  open,
  value,
  min,
  max,
  dark,
  labels,
  onPick,
  onCancel,
}: DatePickerProps) {
  if (!open) return null;
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label={labels.title}
      onCancel={onCancel}
      style={{
        margin: 'auto',
        padding: 20,
        borderRadius: 16,
        fontFamily: 'system-ui',
        colorScheme: dark ? 'dark' : 'light',
      }}
    >
      <form action={(form) => onPick(String(form.get('day')))} style={{ display: 'grid', gap: 12 }}>
        <label style={{ display: 'grid', gap: 8 }}>
          {labels.title}
          <input
            type="date"
            name="day"
            required
            defaultValue={value}
            min={min}
            max={max}
            style={control}
          />
        </label>
        <button type="submit" style={control}>
          {labels.confirm}
        </button>
        <button type="button" onClick={onCancel} style={control}>
          {labels.cancel}
        </button>
      </form>
    </dialog>
  );
}
