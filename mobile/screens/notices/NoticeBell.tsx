const NoticeBell = (): null => null

export default NoticeBell
