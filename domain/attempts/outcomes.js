export const OUTCOMES = ['served', 'not_served', 'bad_address', 'other'];

export const MANNERS = ['personal', 'substitute', 'authorized_agent', 'posted'];
