import { phrase, type Phrase } from '../phrase';
import type { Permission } from './permissions';

/** What each permission allows, for the title picker and the manual. */
export const permissionNames: Record<Permission, Phrase> = {
  staff: phrase(
    'Open Manage, and every door but an occupied home’s',
    '使用管理页，打开除有人居住房屋外的所有门',
  ),
  'community.manage': phrase('Change the community’s details and settings', '修改小区资料和设置'),
  'audit.read': phrase('Search the audit trail', '查询审计日志'),
  'staff.manage': phrase('Invite and change staff, up to their own title', '邀请和调整不高于自己职务的员工'),
  'people.manage': phrase('Approve, add and move out residents', '审核、添加和迁出住户'),
  'units.manage': phrase('Add and edit units', '添加和编辑房屋'),
  'doors.manage': phrase('Set up doors and gateways', '设置门禁和网关'),
  'doors.watch': phrase('Watch door health and alarms', '查看门禁状态和告警'),
  'doors.assist': phrase('Check codes and let people in', '核验通行码和协助开门'),
  'log.read': phrase('Read the access log', '查看通行记录'),
  'log.export': phrase('Export the access log', '导出通行记录'),
  'directory.manage': phrase('Edit the service phones', '编辑服务电话'),
};
