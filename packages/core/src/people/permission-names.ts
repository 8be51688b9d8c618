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
  'content.manage': phrase(
    'Publish notices, conventions, surveys, events, courses and places',
    '发布公告、公约、问卷、活动、课程和周边地点',
  ),
  'tickets.manage': phrase('Dispatch repairs, and answer complaints and praise', '派发工单，处理投诉和表扬'),
  'tickets.work': phrase('Work on repairs and reports', '处理报修和报事'),
  'bills.manage': phrase('Issue bills and confirm payments', '开具账单和确认收款'),
  'vehicles.manage': phrase('Approve vehicles', '审核车辆'),
  'vehicles.check': phrase('Look up a plate', '查询车牌'),
  'stewards.manage': phrase('Assign stewards, and run their services', '分配管家和管理管家服务'),
  'posts.moderate': phrase(
    'Review reported posts and close rental listings',
    '审核被举报的动态和下架出租信息',
  ),
  'amenities.manage': phrase('Set up venues and items to borrow', '设置场地和借用物品'),
  'amenities.serve': phrase(
    'Check in bookings, and hand over and take back items',
    '场地签到，出借和收回物品',
  ),
  'devices.manage': phrase('Set up elevators and sensors', '设置电梯和传感器'),
  'cameras.manage': phrase('Set up cameras and door stations', '设置摄像头和门口机'),
  'care.respond': phrase('Answer emergency alerts that no family member has', '处理家属未响应的紧急求助'),
};
