export * from "./CodeForm";
export * from "./EmailForm";
export * from "./NameForm";
export * from "./NewWorkspaceForm";
export * from "./Welcome";
export * from "./WorkspaceRow";
