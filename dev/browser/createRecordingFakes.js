/** The services that hand over to the operating system. Each fake records the request. */
export function createRecordingFakes({ recordEvent }) {
  return {
    shareSheet: {
      shareText: async (message) => recordEvent('shareText', { message }),
      shareView: async (viewRef) => recordEvent('shareView', { text: viewRef.current.innerText }),
      shareFile: async (file) => recordEvent('shareFile', file),
    },
    calendar: {
      async addEvent(event) {
        recordEvent('calendarEvent', event);
        return true;
      },
    },
    externalLinks: {
      async openUrl(url) {
        if (!url.startsWith('https://')) {
          throw new Error(`Only https URLs can be opened: url=${url}`);
        }
        recordEvent('openUrl', { url });
      },
      openDirections: async ({ lat, lng }) => recordEvent('openDirections', { lat, lng }),
      openSettings: async () => recordEvent('openSettings'),
    },
    haptics: { play: (kind) => recordEvent('haptic', { kind }) },
    keepAwake: {
      activate() {
        recordEvent('keepAwake', { isActive: true });
        return () => recordEvent('keepAwake', { isActive: false });
      },
    },
  };
}
