export function buildColleague(username, overrides = {}) {
  return {
    id: username,
    username,
    displayName: username[0].toUpperCase() + username.slice(1),
    title: 'Engineer',
    email: `${username}@example.com`,
    department: 'Technology',
    avatarUrl: null,
    isDisabled: false,
    ...overrides,
  };
}

export function buildProfile(username = 'sara', overrides = {}) {
  return {
    ...buildColleague(username),
    locale: 'en',
    orgId: 'organization',
    organization: {
      name: 'Test organization',
      timeZone: 'Asia/Riyadh',
      weekStart: 0,
      location: { latitude: 24.7136, longitude: 46.6753 },
    },
    mustChangePassword: false,
    receivesUnseenMail: true,
    ...overrides,
  };
}

export function buildSession(name = 'first') {
  return {
    accessToken: `${name}-access-token`,
    refreshToken: `${name}-refresh-token`,
    expiresAt: '2100-01-01T00:00:00Z',
  };
}
