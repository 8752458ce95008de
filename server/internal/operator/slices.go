package operator

// mapSlice never returns nil, so an empty result is [] in JSON.
func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
