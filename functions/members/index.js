import { onSchedule } from 'firebase-functions/scheduler';
import { conventionIdSchema } from '../../domain/schemas/convention.js';
import { memberIdSchema, setMemberRoleSchema } from '../../domain/schemas/member.js';
import { defineCallable } from '../shared/callable.js';
import { resumeMemberCleanups } from './cleanUpMember.js';
import { allowMember, leaveConvention, removeMember, setMemberRole } from './manageMembers.js';

export function createMemberFunctions(dependencies) {
  return {
    setMemberRole: defineCallable(dependencies, setMemberRoleSchema, setMemberRole),
    removeMember: defineCallable(dependencies, memberIdSchema, removeMember),
    allowMember: defineCallable(dependencies, memberIdSchema, allowMember),
    leaveConvention: defineCallable(dependencies, conventionIdSchema, leaveConvention),
    resumeMemberCleanups: onSchedule('every 10 minutes', () => resumeMemberCleanups(dependencies)),
  };
}
