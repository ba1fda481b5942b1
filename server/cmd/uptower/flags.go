package main

import (
	"flag"
	"fmt"
	"strings"
)

func newFlagSet() *flag.FlagSet {
	return flag.NewFlagSet("", flag.ExitOnError)
}

// parseRequiredFlags requires a value for every flag, and accepts no positional argument.
func parseRequiredFlags(flags *flag.FlagSet, arguments []string) error {
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q", flags.Arg(0))
	}
	var missingNames []string
	flags.VisitAll(func(definedFlag *flag.Flag) {
		if definedFlag.Value.String() == "" {
			missingNames = append(missingNames, "-"+definedFlag.Name)
		}
	})
	if len(missingNames) > 0 {
		return fmt.Errorf("missing required flags: %s", strings.Join(missingNames, ", "))
	}
	return nil
}
