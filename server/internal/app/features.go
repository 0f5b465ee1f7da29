package app

// wireFeatures builds the services in dependency order. Each step stores its services in
// a.Handlers, where later steps find them, and registers its jobs.
func (a *App) wireFeatures() error {
	a.wireAccounts()
	a.wireDirectory()
	a.wireRealtime()
	a.wirePush()
	if err := a.wireMedia(); err != nil {
		return err
	}
	a.wireNews()
	a.wireBoard()
	a.wireDigest()
	return nil
}
