import {z} from 'zod';
import {startErrorReply} from '../http/errorHandler.js';
import {limitByAddress} from '../rateLimits/rateLimits.js';

// What a refused form shows again. The password is never sent back.
const typedSchema = z
  .object({
    email: z.string(),
    code: z.string(),
    confirmation: z.string(),
    requestId: z.string(),
  })
  .partial()
  .catch({});

// The options of a route that takes an account page's form. A refused form goes
// back through `sendForm`, with `typed` and either `errors` or `problem`.
const formRoute = (context, {schema, sendForm, onSubmit}) => ({
  errorHandler: (error, {body}, reply) => {
    const {message, field} = startErrorReply(error, reply);
    sendForm(reply, {
      typed: typedSchema.parse(body),
      ...(field ? {errors: {[field]: [message]}} : {problem: message}),
    });
  },

  handler: async (request, reply) => {
    const form = schema.safeParse(request.body);
    if (!form.success) {
      return sendForm(reply.code(400), {
        typed: typedSchema.parse(request.body),
        errors: z.flattenError(form.error).fieldErrors,
      });
    }
    await limitByAddress(context, 'signIn')(request);
    return onSubmit(form.data, reply);
  },
});

export {formRoute};
