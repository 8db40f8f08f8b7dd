from reva.runtime import Job

JOBS: list[Job] = []
