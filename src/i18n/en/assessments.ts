export const assessments = { result: { overTime: '{{name}} over time' } };
