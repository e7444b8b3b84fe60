export const RADAR_RULES = { radiusM: 1000, cellSizeM: 200, minUsersPerCell: 3 };
