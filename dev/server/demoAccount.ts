// The dev app imports this module too, so it imports nothing.
export const DEMO_EMAIL = 'demo@example.com';
export const DEMO_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
