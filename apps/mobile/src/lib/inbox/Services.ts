type Push = { id: string; title: string; body: string };

export type InboxServices = {
  /** A phone's half of push. The server's half is `send`. */
  notifier: {
    /** Lets this phone raise what is sent. False where the user blocks that. */
    register(): Promise<boolean>;
    raise(push: Push): Promise<void>;
    /** Tells of each tap on one, also of a tap that started the app. */
    onOpen(listener: (id: string) => void): () => void;
  };
};
