/** A network service that is online while all of `networks` are. */
export function combineNetworks(networks) {
  return {
    subscribe(listener) {
      const onlineStates = networks.map(() => true);
      const unsubscribers = networks.map((network, index) =>
        network.subscribe((isOnline) => {
          onlineStates[index] = isOnline;
          listener(onlineStates.every(Boolean));
        }),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
