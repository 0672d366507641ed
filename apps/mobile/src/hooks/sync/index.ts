export * from "./useMember";
