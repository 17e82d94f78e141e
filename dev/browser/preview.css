@import './fonts.css';

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
  height: 100dvh;
  overflow: hidden;
}

#frame,
#phone {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
}

#phone * {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone. Without one, a list measures every row as empty. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

aside {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#c9d1d8, #232c34);
  }

  #frame {
    flex: none;
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    padding: 20px 0 10px;
    border-radius: 40px;
    overflow: hidden;
    background: light-dark(#f3f6f8, #101418);
    box-shadow: 0 18px 48px #0005;
  }

  aside {
    display: block;
    width: 260px;
    font: 15px/1.5 Inter-Regular;
  }

  h1 {
    font: 22px Inter-ExtraBold;
  }

  a {
    display: block;
    padding: 6px 0;
    color: light-dark(#034b73, #7dd3fc);
    font-family: Inter-SemiBold;
  }
}
