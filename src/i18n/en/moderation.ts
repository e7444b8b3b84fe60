export const moderation = {
  outcomes: {
    hide: 'Hidden',
    restore: 'Restored',
    dismiss: 'Reports dismissed',
    suspend: 'Suspended',
    unsuspend: 'Suspension lifted',
    feature: 'Featured',
    unfeature: 'No longer featured',
    auto_hide: 'Hidden automatically',
  },
};
