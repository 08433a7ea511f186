import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps } from 'react';
import { Linking, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import Video from 'react-native-video';
import { WebView as NativeWebView } from 'react-native-webview';
import type { Media } from '../media';
import type { DatePickerProps } from '../system';

const siteOf = (url: string) => /^https?:\/\/[^/?#]+/i.exec(url)?.[0].toLowerCase();

/**
 * Stays on one site, because on Android a page is given the app's camera and microphone unasked.
 * Links elsewhere open in the phone's browser, and a page cannot open a payment link at all.
 */
export function WebView({ url }: { url: string }) {
  return (
    <NativeWebView
      source={{ uri: url }}
      // The library would hand any address that is off this list straight to the system.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => {
        const site = siteOf(request.url);
        if (!site) return request.url.startsWith('about:');
        // Despite its type, `isTopFrame` is undefined in Android's synchronous event.
        const isSubframe = request.isTopFrame === false;
        if (site === siteOf(url) || isSubframe) return true;
        void Linking.openURL(request.url);
        return false;
      }}
      setSupportMultipleWindows={false}
      mediaCapturePermissionGrantType="deny"
      incognito
      startInLoadingState
    />
  );
}

export function VideoView({ uri, onError }: ComponentProps<Media['VideoView']>) {
  return (
    <Video
      source={{ uri }}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={() => onError?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}

const localDate = (day?: string) => (day ? parseISO(day) : undefined);

export function DatePicker(props: DatePickerProps) {
  const { labels, dark } = props;
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={props.open}
      date={localDate(props.value)}
      minimumDate={localDate(props.min)}
      maximumDate={localDate(props.max)}
      locale={props.language}
      isDarkModeEnabled={dark}
      themeVariant={dark ? 'dark' : 'light'}
      accessibilityLabel={labels.title}
      confirmTextIOS={labels.confirm}
      cancelTextIOS={labels.cancel}
      positiveButton={{ label: labels.confirm }}
      negativeButton={{ label: labels.cancel }}
      onConfirm={(date) => props.onPick(lightFormat(date, 'yyyy-MM-dd'))}
      onCancel={props.onCancel}
    />
  );
}
