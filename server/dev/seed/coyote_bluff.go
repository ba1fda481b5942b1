package seed

import "uptower/api"

var coyoteBluffLayout = siteLayout{
	name: "Coyote Bluff", timezone: "America/Chicago", model: "V90", tagFormat: "CB-%02d",
	turbineCount: 8, firstSerial: 208431, crewNames: []string{"Bluff crew"},
}

func planCoyoteBluff(s *site) {
	const recurringTurbineNumber = 4
	s.addTurbines()
	for number := 1; number <= s.turbineCount; number++ {
		s.addInspections(number, s.content.service, 22*number, 2)
	}
	bearing := s.getFault("5031")
	for index, daysAgo := range []int{17, 84, 190} {
		s.addRepair(recurringTurbineNumber, daysAgo, bearing, index)
	}
	s.addRandomRepairs(40, recurringTurbineNumber)

	technician := s.technicians[0]
	s.addDayLogEntry(technician, s.getTimeToday(110), s.getTimeToday(48), api.DayLogCategoryTravel, 0, "Shop to CB-04 on the county road")
	s.newJob(recurringTurbineNumber, technician).
		assignTask(describeTask(bearing.Priority, bearing.Title, bearing.Description, s.listCodes(bearing)...), s.getTimeToday(130), 0).
		startTask(s.getTimeToday(120), s.getTimeToday(48))
	s.setTurbineStatus(recurringTurbineNumber, api.TurbineStatusMaintenance, s.getTimeToday(48))
	s.newJob(8, s.technicians[1]).assignTask(describeChecklistTask(s.content.service), s.getShiftStart(2), 6)
	s.newJob(2, technician).assignTask(describeChecklistTask(s.content.safetyCheck), s.getShiftStart(1), 3)
}
