/** Reads a path of the demo as the person who opens the screen. Of a list, it gives the first item that fits. */
export type Read = (path: string, fits?: (item: never) => unknown) => Promise<Record<string, never>>;
type Params = (read: Read) => Promise<object>;
export type Visit = [person: 'resident' | 'admin', params?: Params];

const idFrom =
  (path: string): Params =>
  async read => ({ id: (await read(path)).id });
const itemFrom =
  (name: string, path: string): Params =>
  async read => ({ [name]: await read(path) });
const given =
  (params: object): Params =>
  async () =>
    params;
/** An editor is opened both empty and on a sample. */
const editor = (params: Params): Visit[] => [['admin'], ['admin', params]];
const bothSides = (params: Params): Visit[] => [
  ['resident', params],
  ['admin', params],
];
const resident = (params?: Params): Visit[] => [['resident', params]];
const admin = (params?: Params): Visit[] => [['admin', params]];

const ownHome = async (read: Read) => (await read('/me')).memberships[0];
const homeUnit: Params = async read => ({ unitId: (await ownHome(read)).unitId });
const anyDoor = idFrom('/registry/doors');
const namedDoor: Params = read => read('/registry/doors').then(({ id, name }) => ({ id, name }));
const anyVenue = itemFrom('venue', '/venues');
const wholeFrom =
  (name: string, path: string): Params =>
  async read => ({ [name]: await read(`${path}/${(await read(path)).id}`) });

const lesson: Params = async read => {
  const { id, lessons } = await read(`/courses/${(await read('/courses')).id}`);
  return { id, lessonId: lessons[0].id };
};
const textQuestion: Params = async read => {
  const garden = await read('/surveys', ({ title }) => /garden/.test(title));
  const { id, questions } = await read(`/surveys/${garden.id}`);
  const question = questions.find(({ type }) => type === 'text');
  return { id, questionId: question.id, question: question.text };
};

/** How to open each screen that no tab, tile or row leads to: who opens it, and with what. */
export const innerScreens: Record<string, Visit[]> = {
  AccessLog: admin(read => namedDoor(read).then(({ id, name }) => ({ doorId: id, doorName: name }))),
  AddToHousehold: resident(async read => ({ ...(await homeUnit(read)), hasPhone: true })),
  AddWithoutPhone: admin(),
  Application: admin(idFrom('/applications')),
  ArrangeDoors: resident(),
  AskToWatch: resident(),
  AssignSteward: editor(itemFrom('assignment', '/steward-assignments')),
  Bill: resident(idFrom('/bills')),
  BillEditor: editor(wholeFrom('bill', '/bills')),
  BookVenue: resident(anyVenue),
  Bookings: resident(),
  CallElevator: resident(),
  Camera: resident(read => read('/cameras').then(({ id, name, simulated }) => ({ id, name, simulated }))),
  CameraEditor: editor(itemFrom('camera', '/registry/cameras')),
  CareSubject: [...resident(), ...resident(idFrom('/care/subjects'))],
  ChangeNumber: resident(),
  Chat: resident(idFrom('/chats')),
  CodeScanner: admin(),
  Convention: resident(idFrom('/conventions')),
  ConventionEditor: admin(),
  Course: bothSides(idFrom('/courses')),
  CourseEditor: editor(wholeFrom('course', '/courses')),
  DeleteAccount: resident(),
  DirectoryEditor: editor(idFrom('/service-phones')),
  DirectoryImport: admin(),
  DirectoryPreview: admin(),
  DirectoryReview: admin(),
  DoorBoard: admin(),
  DoorEditor: editor(wholeFrom('door', '/registry/doors')),
  DoorHours: admin(anyDoor),
  DoorOpeners: admin(namedDoor),
  DoorSetup: admin(anyDoor),
  DoorStationEditor: editor(itemFrom('station', '/intercom/stations')),
  ElevatorEditor: editor(itemFrom('elevator', '/elevator-registry')),
  Event: bothSides(idFrom('/events')),
  EventAttendees: admin(idFrom('/events')),
  EventEditor: editor(wholeFrom('event', '/events')),
  GenerateUnits: admin(),
  GuardianLink: resident(idFrom('/guardian-links')),
  HoldOpen: admin(anyDoor),
  Household: resident(homeUnit),
  ImportBills: admin(),
  ImportResidents: admin(),
  ImportUnits: admin(),
  Inbox: resident(),
  InviteStaff: admin(),
  InviteVisitor: resident(),
  LendItemEditor: editor(itemFrom('item', '/lend-items')),
  Lesson: resident(lesson),
  LetHome: resident(homeUnit),
  Listing: bothSides(idFrom('/rentals')),
  LoanRequest: resident(itemFrom('item', '/lend-items')),
  Loans: resident(),
  Member: admin(idFrom('/memberships')),
  MoveOut: resident(async read => ({ id: (await ownHome(read)).id })),
  MyServiceOrders: resident(),
  NewListing: resident(),
  NewPost: resident(),
  NewTicket: [...resident(given({ desk: 'repairs' })), ...resident(given({ desk: 'feedback' }))],
  Notice: bothSides(idFrom('/notices')),
  NoticeEditor: editor(wholeFrom('notice', '/notices')),
  OfficeBill: admin(idFrom('/bills')),
  OrderService: resident(itemFrom('item', '/service-items')),
  Pass: resident(idFrom('/passes')),
  PaymentMethodEditor: editor(itemFrom('method', '/payment-methods')),
  PlaceEditor: editor(itemFrom('place', '/places')),
  Post: bothSides(idFrom('/posts')),
  RentalEnquiries: resident(),
  SensorEditor: [
    ...admin(given({ simulates: true })),
    ...admin(async read => ({ sensor: await read('/sensors'), simulates: true })),
  ],
  ServiceEditor: editor(itemFrom('item', '/service-items')),
  Survey: resident(idFrom('/surveys')),
  SurveyEditor: editor(wholeFrom('survey', '/surveys')),
  SurveyResults: admin(idFrom('/surveys')),
  SurveyTexts: admin(textQuestion),
  Ticket: [...resident(idFrom('/tickets?desk=repairs')), ...admin(idFrom('/ticket-board?desk=repairs'))],
  UnitEditor: editor(itemFrom('unit', '/units')),
  VehicleEditor: [...resident(), ...resident(itemFrom('vehicle', '/vehicles'))],
  VenueCheckIn: admin(anyVenue),
  VenueDay: admin(anyVenue),
  VenueEditor: editor(anyVenue),
};
