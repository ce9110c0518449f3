export const TEST_LOGINS = [
  { uid: 'demo-alex', displayName: 'Alex', email: 'alex@example.com', password: 'twomugs-demo' },
  { uid: 'demo-sam', displayName: 'Sam', email: 'sam@example.com', password: 'twomugs-demo' },
];
