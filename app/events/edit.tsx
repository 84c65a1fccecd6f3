export { EventEditorScreen as default } from '@/components/event/event-editor-screen';
