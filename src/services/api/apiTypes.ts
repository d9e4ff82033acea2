import type { components, operations } from './schema.gen';

type Schemas = components['schemas'];

type RequestBody<Name extends keyof operations> = operations[Name] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

export type ResponseBody<Name extends keyof operations> = operations[Name] extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

type Query<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export type ErrorBody = Schemas['ErrorBody'];
export type ServerErrorCode = Schemas['ErrorCode'];

export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type IdentityProvider = Schemas['IdentityProvider'];
export type IdentityCredential = RequestBody<'verifyIdentity'>;
export type AccountUpdate = RequestBody<'updateAccount'>;

export type Change = Schemas['Change'];
export type ChangeResult = Schemas['ChangeResult'];
export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type PullQuery = Query<'pullChanges'>;
export type PullResponse = Schemas['PullResponse'];
export type UnitVersion = Schemas['UnitVersion'];
export type UpdateMessage = Schemas['UpdateMessage'];

export type Share = Schemas['Share'];
export type ShareAccess = Schemas['ShareAccess'];
export type ShareDraft = RequestBody<'createShare'>;
export type ShareList = Schemas['ShareList'];
export type Invitation = Schemas['Invitation'];

export type HistoryQuery = Query<'listHistory'>;
export type HistoryEntry = Schemas['HistoryEntry'];
export type HistoryPage = Schemas['HistoryPage'];
export type HistoryDetail = Schemas['HistoryDetail'];
