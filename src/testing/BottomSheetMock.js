export function BottomSheetMock({ handleComponent: Handle, footerComponent: Footer, children }) {
  return (
    <>
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </>
  );
}
