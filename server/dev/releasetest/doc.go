// Package releasetest tests the production binary as a process, with its real adapters pointed at
// listeners on loopback.
//
// The fault tests end every connection to their database, which is what a restart of PostgreSQL looks
// like to the server. To restart a disposable PostgreSQL server for real, set DATABASE_URL to it and
// POSTGRES_RESTART_COMMAND to a shell command that restarts it, and run with -parallel 1.
package releasetest
