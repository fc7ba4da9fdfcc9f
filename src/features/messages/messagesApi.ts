import type {Message, Pair} from '../../../models/messages/message';
import type {Report} from '../../../models/messages/report';
import {callAction} from '../../services/actions.service';
import {
  markRead,
  sendMessage,
  setBlock,
  watchBlock,
  watchInbox,
  watchMessages,
  watchReadMark,
  watchThread,
} from '../../services/messages.service';
import {api} from '../api';
import {fromFeed, fromService} from '../endpoints';

export const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    inbox: build.query(
      fromFeed(({backend, uid}, count: number) =>
        watchInbox(backend, uid, count),
      ),
    ),
    thread: build.query(
      fromFeed(({backend}, pair: Pair) => watchThread(backend, pair)),
    ),
    messages: build.query(
      fromFeed(({backend}, page: Pair & {count: number}) =>
        watchMessages(backend, page, page.count),
      ),
    ),
    readMark: build.query(
      fromFeed(({backend, uid}, pair: Pair) =>
        watchReadMark(backend, uid, pair),
      ),
    ),
    block: build.query(
      fromFeed(({backend, uid}, otherId: string) =>
        watchBlock(backend, uid, otherId),
      ),
    ),
    sendMessage: build.mutation(
      fromService(({backend}, message: Message) =>
        sendMessage(backend, message),
      ),
    ),
    markRead: build.mutation(
      fromService(({backend, uid}, mark: Pair & {readCount: number}) =>
        markRead(backend, uid, mark, mark.readCount),
      ),
    ),
    setBlock: build.mutation(
      fromService(
        ({backend, uid}, choice: {otherId: string; blocked: boolean}) =>
          setBlock(backend, uid, choice.otherId, choice.blocked),
      ),
    ),
    reportAccount: build.mutation(
      fromService(({backend}, report: Report) =>
        callAction(backend, 'reportAccount', report),
      ),
    ),
  }),
});

export const {
  useInboxQuery,
  useThreadQuery,
  useMessagesQuery,
  useReadMarkQuery,
  useBlockQuery,
  useMarkReadMutation,
  useSetBlockMutation,
  useReportAccountMutation,
} = messagesApi;
