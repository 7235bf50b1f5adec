from rawan.runtime.periodic import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
