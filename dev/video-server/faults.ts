export const VIDEO_FAULTS = ['none', 'throttle', 'not_found', 'drop', 'hang', 'login_page'] as const

export type VideoFault = (typeof VIDEO_FAULTS)[number]
