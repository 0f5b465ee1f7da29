package httpapi

// valueOrZero returns the value of an optional request field, or the zero value if it is absent.
func valueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// nilIfZero leaves an optional response field out when value is the zero value.
func nilIfZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// mapSlice converts each element. The result is never nil, so it is encoded as a JSON array.
func mapSlice[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}
