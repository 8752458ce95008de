'use client';

export { ApprovalsScreen as default } from '../../screens/approvals/approvals-screen';
