// `author` is the rep who owns the scene's rows. They hold no territory, so that
// all they may do comes from owning. `inside` holds the territory that the rows
// lie in, and `outside` another. `removed` was an admin with that territory.
export const NOBODY = [];
export const OWNER = ["owner"];
export const ADMINS = ["admin", ...OWNER];
export const AUTHOR = ["author"];
export const AUTHOR_AND_ADMINS = [...AUTHOR, ...ADMINS];
export const IN_SIGHT = ["inside", ...AUTHOR_AND_ADMINS];
export const MEMBERS = ["outside", ...IN_SIGHT];
export const USERS = ["stranger", "otherOwner", "removed", ...MEMBERS];
export const EVERYONE = ["signedOut", ...USERS];
