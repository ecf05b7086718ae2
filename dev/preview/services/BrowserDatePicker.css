.date-picker {
    background: transparent;
    border: 1px solid;
    border-radius: 10px;
    box-sizing: border-box;
    font: 15px Inter-Regular;
    height: 48px;
    padding: 0 12px;
    width: 100%;
}
