import { convertPolicySchema } from '@sycee/domain/convert/policy';
import { definePolicy } from '../operator/policy';

export const convertPolicy = definePolicy('convert', convertPolicySchema);
