"""Development entry points, fakes and demo data. Not part of a release."""
