export * from "./CodeForm";
export * from "./EmailForm";
export * from "./NameForm";
export * from "./NewWorkspaceForm";
export * from "./PhoneChoices";
export * from "./SignOutRow";
export * from "./Welcome";
export * from "./WorkspaceRow";
