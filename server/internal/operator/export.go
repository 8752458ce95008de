package operator

import (
	"bytes"
	"context"
	"encoding/csv"
	"strconv"
	"strings"
	"time"

	"porukam/server/api"
)

const (
	// Excel reads a file as UTF-8 only when it starts with a byte order mark.
	byteOrderMark = "\uFEFF"
	// A spreadsheet evaluates a cell that starts with one of these.
	formulaPrefixes = "=+-@\t\r"
	dateLayout      = "02.01.2006"
)

var balanceHeaders = map[api.Language][]string{
	api.LanguageRu: {"Водитель", "Телефон", "Город", "К выплате, руб.", "Последняя выплата", "Идентификатор"},
	api.LanguageEn: {"Driver", "Phone", "City", "Owed, RUB", "Last payout", "Driver id"},
}

type exportedCity struct {
	name     string
	location *time.Location
}

// ExportBalances returns the payout report as CSV for a spreadsheet with the Russian locale.
func (s *Service) ExportBalances(ctx context.Context, cityID *string, language api.Language) ([]byte, error) {
	citiesByID, err := s.loadExportedCities(ctx, language)
	if err != nil {
		return nil, err
	}
	balances, err := s.Earnings.ListAllBalances(ctx, cityID)
	if err != nil {
		return nil, err
	}

	records := [][]string{balanceHeaders[language]}
	for _, balance := range balances {
		city, lastPayoutDate := citiesByID[balance.CityID], ""
		if balance.LastPayoutAt != nil {
			lastPayoutDate = balance.LastPayoutAt.In(city.location).Format(dateLayout)
		}
		records = append(records, []string{
			escapeFormula(balance.Name), formatNationalPhone(balance.Phone), city.name,
			strconv.Itoa(balance.OwedAmount), lastPayoutDate, balance.DriverID.String(),
		})
	}

	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.Comma, writer.UseCRLF = ';', true
	err = writer.WriteAll(records)
	return content.Bytes(), err
}

func (s *Service) loadExportedCities(ctx context.Context, language api.Language) (map[string]exportedCity, error) {
	cities, err := s.Cities.ListCities(ctx)
	if err != nil {
		return nil, err
	}
	citiesByID := map[string]exportedCity{}
	for _, city := range cities {
		exported := exportedCity{name: city.Name}
		if language == api.LanguageEn {
			exported.name = city.NameEn
		}
		if exported.location, err = time.LoadLocation(city.TimeZone); err != nil {
			return nil, err
		}
		citiesByID[city.ID] = exported
	}
	return citiesByID, nil
}

func escapeFormula(text string) string {
	if strings.IndexAny(text, formulaPrefixes) == 0 {
		return "'" + text
	}
	return text
}

// formatNationalPhone turns +79000000001, which a spreadsheet would show as 7,9E+10, into 8 (900) 000-00-01.
func formatNationalPhone(phone string) string {
	return "8 (" + phone[2:5] + ") " + phone[5:8] + "-" + phone[8:10] + "-" + phone[10:]
}
