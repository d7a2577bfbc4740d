import { JSDOM, VirtualConsole } from 'jsdom';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

/** `window` belongs to the page that was loaded last. */
export const webPage = { window: null };

/** Runs `source.html` in jsdom, which loads no external script. */
export function WebView({ ref, ...props }) {
  const { source, injectedJavaScript } = props;
  const emitMessage = useEffectEvent((data) => props.onMessage({ nativeEvent: { data } }));

  useEffect(() => {
    const { window } = new JSDOM(source.html, {
      url: source.baseUrl,
      runScripts: 'dangerously',
      pretendToBeVisual: true,
      virtualConsole: new VirtualConsole().sendTo(console),
    });
    // The native bridge is asynchronous.
    window.ReactNativeWebView = { postMessage: (data) => setTimeout(() => emitMessage(data)) };
    window.eval(injectedJavaScript);
    webPage.window = window;
    return () => window.close();
  }, [source, injectedJavaScript]);

  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => webPage.window.eval(script),
    // The targets are those of react-native-webview's native implementations.
    postMessage(data) {
      const { window } = webPage;
      const target = Platform.OS === 'android' ? window.document : window;
      target.dispatchEvent(new window.MessageEvent('message', { data }));
    },
  }));

  return <View testID="web-view" {...props} />;
}
