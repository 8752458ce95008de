package seed

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
)

var (
	cardColor     = color.RGBA{R: 0xF6, G: 0xDF, B: 0xE4, A: 0xFF}
	portraitColor = color.RGBA{R: 0xD9, G: 0xE3, B: 0xF0, A: 0xFF}
	figureColor   = color.RGBA{R: 0x8A, G: 0x9B, B: 0xB5, A: 0xFF}
	lineColor     = color.RGBA{R: 0xD3, G: 0xB0, B: 0xBA, A: 0xFF}
	inkColor      = color.RGBA{R: 0x2B, G: 0x3F, B: 0x73, A: 0xFF}
)

// digitBitmaps has five rows of three bits for each digit; one octal digit is one row.
var digitBitmaps = map[rune]int{
	'0': 0o75557, '1': 0o26227, '2': 0o71747, '3': 0o71717, '4': 0o55711,
	'5': 0o74717, '6': 0o74757, '7': 0o71111, '8': 0o75757, '9': 0o75717,
}

// DrawLicence returns a PNG of a schematic driving licence that shows the digits of licenceNo.
func DrawLicence(licenceNo string) []byte {
	card := image.NewRGBA(image.Rect(0, 0, 856, 540))
	fillRectangle(card, card.Bounds(), cardColor)
	fillRectangle(card, image.Rect(48, 44, 808, 84), inkColor)

	portrait := card.SubImage(image.Rect(48, 132, 288, 452)).(*image.RGBA)
	fillRectangle(portrait, portrait.Bounds(), portraitColor)
	fillCircle(portrait, image.Pt(168, 260), 58, figureColor)
	fillCircle(portrait, image.Pt(168, 440), 108, figureColor)

	for index, width := range []int{300, 420, 240, 360} {
		fillRectangle(card, image.Rect(0, 0, width, 22).Add(image.Pt(336, 140+56*index)), lineColor)
	}
	for index, digit := range []rune(licenceNo) {
		drawDigit(card, image.Pt(336+44*index, 402), digit)
	}

	var encoded bytes.Buffer
	_ = png.Encode(&encoded, card) // Writing to a buffer never fails.
	return encoded.Bytes()
}

func drawDigit(canvas draw.Image, origin image.Point, digit rune) {
	const cellSize, columnCount, cellCount = 10, 3, 15
	for cell := range cellCount {
		if digitBitmaps[digit]>>(cellCount-1-cell)&1 == 1 {
			corner := origin.Add(image.Pt(cell%columnCount, cell/columnCount).Mul(cellSize))
			fillRectangle(canvas, image.Rect(0, 0, cellSize, cellSize).Add(corner), inkColor)
		}
	}
}

func fillRectangle(canvas draw.Image, area image.Rectangle, fill color.Color) {
	draw.Draw(canvas, area, image.NewUniform(fill), image.Point{}, draw.Src)
}

func fillCircle(canvas draw.Image, center image.Point, radius int, fill color.Color) {
	for y := -radius; y <= radius; y++ {
		for x := -radius; x <= radius; x++ {
			if x*x+y*y < radius*radius {
				canvas.Set(center.X+x, center.Y+y, fill)
			}
		}
	}
}
