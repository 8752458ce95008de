package driver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/smtpserver"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
	"porukam/server/internal/smtp"
)

const applicationSubject = "Новая заявка водителя"

func signUpDriver(server *testserver.Server) *testserver.Client {
	return server.SignUp(api.SignUpRequest{Name: "Сергей", Role: api.RoleDriver, CityID: testserver.CityID})
}

// getCurrentRequest returns the request that leaves the driver's profile as it is.
func getCurrentRequest(driver *testserver.Client) api.DriverProfileRequest {
	return testserver.Decode[api.DriverProfileRequest](driver.Get("/driver/profile"))
}

func saveProfile(driver *testserver.Client, request api.DriverProfileRequest) api.DriverProfile {
	return testserver.Decode[api.DriverProfile](driver.Put("/driver/profile", request))
}

func TestProfileIsNotFoundBeforeOnboarding(t *testing.T) {
	t.Parallel()
	driver := signUpDriver(testserver.Start(t))

	driver.Get("/driver/profile").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestApplicationIsNormalizedAndPending(t *testing.T) {
	t.Parallel()
	driver := signUpDriver(testserver.Start(t))

	actual := saveProfile(driver, api.DriverProfileRequest{
		CarMake: " Kia ", CarModel: "Rio  X", CarColor: "white", Plate: "a 123 bc 62", LicenceNo: "62 12 345678",
	})

	expected := api.DriverProfile{
		UserID: driver.User.ID, CarMake: "Kia", CarModel: "Rio X", CarColor: "white",
		Plate: "А123ВС62", LicenceNo: "6212345678", Status: api.DriverStatusPending,
	}
	assert.Equal(t, expected, actual)
}

func TestRefusalNamesEveryInvalidField(t *testing.T) {
	t.Parallel()
	driver := signUpDriver(testserver.Start(t))

	response := driver.Put("/driver/profile", api.DriverProfileRequest{
		CarMake: " ", CarModel: "Rio", CarColor: "white", Plate: "Б123ВС62", LicenceNo: "62",
	})

	response.RequireFieldError("carMake", api.FieldErrorCodeRequired)
	response.RequireFieldError("plate", api.FieldErrorCodeInvalidPlate)
	response.RequireFieldError("licenceNo", api.FieldErrorCodeInvalidLicenceNo)
}

func TestTwoDriversMayShareACar(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := testserver.NewDriverProfileRequest()
	request.Plate = server.CreateApprovedDriver().GetDriverProfile().Plate

	assert.Equal(t, request.Plate, saveProfile(signUpDriver(server), request).Plate)
}

func TestNewColorAndRetypedPlateKeepTheApproval(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreateOnlineDriver()
	request := getCurrentRequest(driver)
	request.CarColor, request.Plate = "black", " "+request.Plate

	actual := saveProfile(driver, request)

	assert.Equal(t, "black", actual.CarColor)
	assert.Equal(t, api.DriverStatusApproved, actual.Status)
	assert.True(t, actual.Online)
}

func TestNewPlateOrLicenceNeedsApprovalAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for name, change := range map[string]func(*api.DriverProfileRequest){
		"plate":     func(request *api.DriverProfileRequest) { request.Plate = "Х999ХХ62" },
		"licenceNo": func(request *api.DriverProfileRequest) { request.LicenceNo = "9999999999" },
	} {
		driver := server.CreateOnlineDriver()
		request := getCurrentRequest(driver)
		change(&request)

		actual := saveProfile(driver, request)

		assert.Equal(t, api.DriverStatusPending, actual.Status, name)
		assert.False(t, actual.Online, name)
	}
}

func TestPlateCannotChangeDuringATrip(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	server.AssignOrder(server.CreatePassenger(), driver, testserver.NewOrderRequest(200))

	driver.Put("/driver/profile", testserver.NewDriverProfileRequest()).RequireError(http.StatusConflict, api.ErrorCodeActiveOrderExists)
}

func TestOperatorsAreMailedOnceWhenTheApplicationIsComplete(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	assert.Zero(t, server.CountMails(applicationSubject))

	driver.UploadLicencePhoto(encodePNG(t)).RequireSuccess()
	saveProfile(driver, testserver.NewDriverProfileRequest())

	assert.Equal(t, 1, server.CountMails(applicationSubject))
}

func TestApplicationMailReachesAnSMTPListener(t *testing.T) {
	t.Parallel()
	mailServer := smtpserver.Start(t, smtp.SecuritySTARTTLS)
	sender, err := smtp.NewSender(mailServer.Config)
	require.NoError(t, err)
	server := testserver.Start(t, func(options *app.Options) { options.Mail = sender })
	driver := server.CreatePendingDriver()
	driver.UploadLicencePhoto(encodePNG(t)).RequireSuccess()

	server.RunJobs()

	require.Len(t, mailServer.ListMessages(), 1)
	actual := mailServer.ListMessages()[0]
	assert.Equal(t, "Новая заявка водителя: Рязань", actual.Subject)
	assert.Contains(t, actual.Body, driver.User.ID.String())
}
