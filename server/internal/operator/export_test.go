package operator_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
)

func (c console) exportRecords(query string) [][]string {
	content, hasByteOrderMark := strings.CutPrefix(string(c.operator.Get("/operator/payouts/export?"+query).Body), "\uFEFF")
	require.True(c.T, hasByteOrderMark)
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comma = ';'
	records, err := reader.ReadAll()
	require.NoError(c.T, err)
	return records
}

func TestExportUsesRussianSpreadsheetFormats(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createOwedDriver(`Пётр "Петя"; мл.`, 12500)
	c.operator.Post(getDriverPath(driver, "/payouts"), api.PayoutRequest{Amount: 500, OwedAmount: 12500}).RequireSuccess()
	require.NoError(t, c.DB.WithContext(t.Context()).Exec("UPDATE users SET phone = '+79205551122'").Error)

	assert.Equal(t, [][]string{
		{"Водитель", "Телефон", "Город", "К выплате, руб.", "Последняя выплата", "Идентификатор"},
		{`Пётр "Петя"; мл.`, "8 (920) 555-11-22", "Рязань", "12000", "10.03.2027", driver.User.ID.String()},
	}, c.exportRecords(""))
}

func TestExportFollowsLanguageAndCity(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.createOwedDriver("Сергей", 500)

	assert.Equal(t, "Ryazan", c.exportRecords("language=en&cityId=ryazan")[1][2])
	assert.Len(t, c.exportRecords("cityId=obninsk"), 1)
}

func TestNamesThatLookLikeFormulasStayText(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	for index, name := range []string{"=1+1", "+1+1", "-1+1", "@SUM(A1)", "Анна-Мария"} {
		c.createOwedDriver(name, 100-index)
	}

	var actualNames []string
	for _, record := range c.exportRecords("")[1:] {
		actualNames = append(actualNames, record[0])
	}

	assert.Equal(t, []string{"'=1+1", "'+1+1", "'-1+1", "'@SUM(A1)", "Анна-Мария"}, actualNames)
}
