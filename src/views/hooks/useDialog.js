import {useState} from 'react';

// Spread `props` on a ConfirmDialog.
const useDialog = () => {
  const [isOpen, setIsOpen] = useState(false);
  return {
    open: () => setIsOpen(true),
    props: {isOpen, onClose: () => setIsOpen(false)},
  };
};

export {useDialog};
