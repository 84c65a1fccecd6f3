export const DEMO_LOGIN = { email: 'demo@pacewright.example', password: 'ride-the-plan' };
